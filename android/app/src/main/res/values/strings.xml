<resources>
    <string name="app_name">Setcall</string>
</resources>
