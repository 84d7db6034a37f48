<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="backstop_channel">Ersatzklingeln</string>
    <string name="backstop_waiting">Klingeln wird vorbereitet</string>
    <string name="backstop_stop">Stopp</string>
    <string name="backstop_snooze">Schlummern</string>
</resources>
