<resources>
    <string name="app_name">Stockdays</string>
</resources>
