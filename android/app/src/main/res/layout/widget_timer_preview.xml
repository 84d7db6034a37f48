<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetCard">

    <LinearLayout style="@style/WidgetCell">

        <TextView
            style="@style/WidgetTitle"
            android:text="@string/widget_timer" />

        <TextView
            style="@style/WidgetDigits"
            android:text="04:30" />

        <TextView
            style="@style/WidgetCaption"
            android:text="@string/widget_preview_timer_end" />
    </LinearLayout>
</LinearLayout>
