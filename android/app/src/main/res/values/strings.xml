<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Social Clock</string>
    <string name="backstop_channel">Backup ringing</string>
    <string name="backstop_waiting">Getting ready to ring</string>
    <string name="backstop_stop">Stop</string>
    <string name="backstop_snooze">Snooze</string>
    <string name="widget_next_alarm">Next alarm</string>
    <string name="widget_next_alarm_description">When your next alarm rings</string>
    <string name="widget_world_clock">World clock</string>
    <string name="widget_world_clock_description">The time in your first two cities</string>
    <string name="widget_timer">Timer</string>
    <string name="widget_timer_description">The timer that ends soonest</string>
    <string name="widget_open_to_update">Open the app to update</string>
    <string name="widget_preview_date">Mon, Jan 11</string>
    <string name="widget_preview_first_city">Tokyo</string>
    <string name="widget_preview_second_city">New York</string>
    <string name="widget_preview_timer_end">Ends at 9:00</string>
</resources>
