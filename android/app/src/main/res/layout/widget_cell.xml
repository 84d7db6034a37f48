<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetCell">

    <TextView
        style="@style/WidgetTitle"
        android:id="@+id/widget_title" />

    <TextView
        style="@style/WidgetDigits"
        android:id="@+id/widget_text"
        android:visibility="gone" />

    <TextClock
        style="@style/WidgetDigits"
        android:id="@+id/widget_clock"
        android:textColor="@color/widget_on_surface"
        android:visibility="gone" />

    <Chronometer
        style="@style/WidgetDigits"
        android:id="@+id/widget_countdown"
        android:countDown="true"
        android:visibility="gone" />

    <TextView
        style="@style/WidgetCaption"
        android:id="@+id/widget_caption" />
</LinearLayout>
