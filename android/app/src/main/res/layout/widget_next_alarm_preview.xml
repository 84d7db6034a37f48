<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetCard">

    <LinearLayout style="@style/WidgetCell">

        <TextView
            style="@style/WidgetTitle"
            android:text="@string/widget_next_alarm" />

        <TextView
            style="@style/WidgetDigits"
            android:text="7:00" />

        <TextView
            style="@style/WidgetCaption"
            android:text="@string/widget_preview_date" />
    </LinearLayout>
</LinearLayout>
