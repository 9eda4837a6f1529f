<resources>
    <string name="app_name">Chalkbeam</string>
</resources>
