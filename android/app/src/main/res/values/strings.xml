<resources>
    <string name="app_name">Otolog</string>
</resources>
