<resources>
    <color name="accent">#0b5fdb</color>
    <color name="icon_background">#0b5fdb</color>
    <color name="window_background">#ffffff</color>
</resources>
