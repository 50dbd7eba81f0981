<resources>
    <string name="app_name">Verso</string>
</resources>
