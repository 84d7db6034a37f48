<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetCard">

    <LinearLayout style="@style/WidgetCell">

        <TextView
            style="@style/WidgetTitle"
            android:text="@string/widget_preview_first_city" />

        <TextClock
            style="@style/WidgetDigits"
            android:format12Hour="h:mm"
            android:format24Hour="HH:mm"
            android:textColor="@color/widget_on_surface"
            android:timeZone="Asia/Tokyo" />
    </LinearLayout>

    <LinearLayout style="@style/WidgetCell">

        <TextView
            style="@style/WidgetTitle"
            android:text="@string/widget_preview_second_city" />

        <TextClock
            style="@style/WidgetDigits"
            android:format12Hour="h:mm"
            android:format24Hour="HH:mm"
            android:textColor="@color/widget_on_surface"
            android:timeZone="America/New_York" />
    </LinearLayout>
</LinearLayout>
