<resources>
    <string name="app_name">Saabhar</string>
</resources>
