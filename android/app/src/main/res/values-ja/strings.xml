<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="backstop_channel">予備のアラーム</string>
    <string name="backstop_waiting">鳴動の準備中</string>
    <string name="backstop_stop">停止</string>
    <string name="backstop_snooze">スヌーズ</string>
</resources>
