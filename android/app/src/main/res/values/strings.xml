<resources>
    <string name="app_name">SocialClock</string>
</resources>
