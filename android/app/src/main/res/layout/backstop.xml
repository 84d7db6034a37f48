<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true"
    android:fitsSystemWindows="true"
    android:keepScreenOn="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:padding="24dp">

        <TextClock
            android:layout_width="match_parent"
            android:layout_height="120dp"
            android:layout_marginTop="48dp"
            android:autoSizeMaxTextSize="88sp"
            android:autoSizeTextType="uniform"
            android:gravity="center"
            android:maxLines="1"
            android:textColor="@android:color/white" />

        <TextView
            android:id="@+id/backstop_title"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:gravity="center_horizontal"
            android:textColor="@android:color/white"
            android:textSize="24sp" />

        <Button
            android:id="@+id/backstop_snooze"
            style="@style/BackstopButton"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginBottom="48dp"
            android:backgroundTint="@color/night_raised"
            android:text="@string/backstop_snooze"
            android:textColor="@android:color/white" />

        <Button
            android:id="@+id/backstop_stop"
            style="@style/BackstopButton"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:backgroundTint="@color/sunrise"
            android:text="@string/backstop_stop"
            android:textColor="@color/night" />
    </LinearLayout>
</ScrollView>
