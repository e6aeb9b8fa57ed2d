<resources>
    <string name="app_name">Wafira</string>
</resources>
