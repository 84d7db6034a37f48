<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="backstop_channel">予備のアラーム</string>
    <string name="backstop_waiting">鳴動の準備中</string>
    <string name="backstop_stop">停止</string>
    <string name="backstop_snooze">スヌーズ</string>
    <string name="widget_next_alarm">次のアラーム</string>
    <string name="widget_next_alarm_description">次のアラームが鳴る時刻</string>
    <string name="widget_world_clock">世界時計</string>
    <string name="widget_world_clock_description">リストの先頭2都市の時刻</string>
    <string name="widget_timer">タイマー</string>
    <string name="widget_timer_description">最も早く終わるタイマー</string>
    <string name="widget_open_to_update">アプリを開いて更新</string>
    <string name="widget_preview_date">1月11日(月)</string>
    <string name="widget_preview_first_city">東京</string>
    <string name="widget_preview_second_city">ニューヨーク</string>
    <string name="widget_preview_timer_end">9:00に終了</string>
</resources>
