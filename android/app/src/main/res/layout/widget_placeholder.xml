<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetCard">

    <LinearLayout style="@style/WidgetCell">

        <TextView
            style="@style/WidgetTitle"
            android:text="@string/app_name" />
    </LinearLayout>
</LinearLayout>
