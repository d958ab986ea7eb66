<resources>
    <string name="app_name">Trundle</string>
</resources>
