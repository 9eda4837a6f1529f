<resources>
    <color name="accent">#5aa5ff</color>
    <color name="window_background">#000000</color>
</resources>
