<resources>
    <string name="app_name">Bass Scale Trainer</string>
</resources>
