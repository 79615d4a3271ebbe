<resources>
    <string name="app_name">Nanten</string>
</resources>
