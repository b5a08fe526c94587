<resources>
    <string name="app_name">Fleet Driving</string>
</resources>
