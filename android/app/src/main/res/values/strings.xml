<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Social Clock</string>
    <string name="backstop_channel">Backup ringing</string>
    <string name="backstop_waiting">Getting ready to ring</string>
    <string name="backstop_stop">Stop</string>
    <string name="backstop_snooze">Snooze</string>
</resources>
