<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="backstop_channel">Ersatzklingeln</string>
    <string name="backstop_waiting">Klingeln wird vorbereitet</string>
    <string name="backstop_stop">Stopp</string>
    <string name="backstop_snooze">Schlummern</string>
    <string name="widget_next_alarm">Nächster Wecker</string>
    <string name="widget_next_alarm_description">Wann dein nächster Wecker klingelt</string>
    <string name="widget_world_clock">Weltuhr</string>
    <string name="widget_world_clock_description">Die Uhrzeit in deinen ersten beiden Städten</string>
    <string name="widget_timer">Timer</string>
    <string name="widget_timer_description">Der Timer, der als Nächstes endet</string>
    <string name="widget_open_to_update">Zum Aktualisieren App öffnen</string>
    <string name="widget_preview_date">Mo., 11. Jan.</string>
    <string name="widget_preview_first_city">Tokio</string>
    <string name="widget_preview_second_city">New York</string>
    <string name="widget_preview_timer_end">Endet um 9:00</string>
</resources>
