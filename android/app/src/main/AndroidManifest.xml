<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
    <uses-permission android:name="android.permission.USE_FULL_SCREEN_INTENT" />
    <uses-permission android:name="android.permission.USE_EXACT_ALARM" />
    <uses-permission
      android:name="android.permission.SCHEDULE_EXACT_ALARM"
      android:maxSdkVersion="32"
      tools:node="replace" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_SYSTEM_EXEMPTED" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_SPECIAL_USE" />
    <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" />
    <uses-permission android:name="android.permission.VIBRATE" />
    <uses-permission android:name="android.permission.WAKE_LOCK" />

    <!-- Libraries declare these for features that the app does not use. -->
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />

    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:allowBackup="false"
      android:dataExtractionRules="@xml/data_extraction_rules"
      android:localeConfig="@xml/locales"
      android:theme="@style/AppTheme"
      android:usesCleartextTraffic="${usesCleartextTraffic}"
      android:supportsRtl="true">
      <activity
        android:name=".MainActivity"
        android:label="@string/app_name"
        android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:launchMode="singleTask"
        android:theme="@style/LaunchTheme"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
        <intent-filter>
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:scheme="socialclock" />
        </intent-filter>
      </activity>

      <activity
        android:name=".ringing.RingingActivity"
        android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:excludeFromRecents="true"
        android:exported="false"
        android:launchMode="singleInstance"
        android:resizeableActivity="false"
        android:showWhenLocked="true"
        android:taskAffinity="app.socialclock.ringing"
        android:theme="@style/RingingTheme"
        android:turnScreenOn="true" />

      <activity
        android:name=".requests.ClockRequestActivity"
        android:excludeFromRecents="true"
        android:exported="true"
        android:permission="com.android.alarm.permission.SET_ALARM"
        android:taskAffinity=""
        android:theme="@android:style/Theme.Translucent.NoTitleBar">
        <intent-filter>
            <action android:name="android.intent.action.SET_ALARM" />
            <action android:name="android.intent.action.SET_TIMER" />
            <action android:name="android.intent.action.SHOW_ALARMS" />
            <action android:name="android.intent.action.SHOW_TIMERS" />
            <category android:name="android.intent.category.DEFAULT" />
        </intent-filter>
      </activity>

      <receiver
        android:name=".ringing.RingActionReceiver"
        android:exported="false" />

      <receiver
        android:name=".headless.SystemEventReceiver"
        android:exported="false">
        <intent-filter>
            <action android:name="android.intent.action.BOOT_COMPLETED" />
            <action android:name="android.intent.action.MY_PACKAGE_REPLACED" />
            <action android:name="android.intent.action.TIME_SET" />
            <action android:name="android.intent.action.TIMEZONE_CHANGED" />
            <action android:name="android.intent.action.LOCALE_CHANGED" />
            <action android:name="android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED" />
        </intent-filter>
      </receiver>

      <receiver
        android:name=".widget.NextAlarmWidget"
        android:exported="false"
        android:label="@string/widget_next_alarm">
        <intent-filter>
            <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
        </intent-filter>
        <meta-data
          android:name="android.appwidget.provider"
          android:resource="@xml/widget_next_alarm" />
      </receiver>

      <receiver
        android:name=".widget.WorldClockWidget"
        android:exported="false"
        android:label="@string/widget_world_clock">
        <intent-filter>
            <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
        </intent-filter>
        <meta-data
          android:name="android.appwidget.provider"
          android:resource="@xml/widget_world_clock" />
      </receiver>

      <receiver
        android:name=".widget.TimerWidget"
        android:exported="false"
        android:label="@string/widget_timer">
        <intent-filter>
            <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
        </intent-filter>
        <meta-data
          android:name="android.appwidget.provider"
          android:resource="@xml/widget_timer" />
      </receiver>

      <!-- Notifee declares a short service, which Android ends after about three minutes. -->
      <service
        android:name="app.notifee.core.ForegroundService"
        android:exported="false"
        android:foregroundServiceType="systemExempted|specialUse"
        tools:replace="android:foregroundServiceType">
        <property
          android:name="android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE"
          android:value="At the user's request, stays connected so that a countdown started by their group rings on time" />
      </service>

      <!-- Notifee exports it, which would let another app press a ring's buttons. -->
      <activity
        android:name="app.notifee.core.NotificationReceiverActivity"
        android:exported="false"
        tools:replace="android:exported" />

      <!-- The backstop: all that runs before the first unlock, in a process without React Native. -->
      <receiver
        android:name=".backstop.BackstopReceiver"
        android:directBootAware="true"
        android:exported="false"
        android:process=":backstop">
        <intent-filter>
            <action android:name="android.intent.action.LOCKED_BOOT_COMPLETED" />
            <action android:name="android.intent.action.BOOT_COMPLETED" />
            <action android:name="android.intent.action.MY_PACKAGE_REPLACED" />
            <action android:name="android.intent.action.TIME_SET" />
            <action android:name="android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED" />
        </intent-filter>
      </receiver>

      <service
        android:name=".backstop.BackstopService"
        android:directBootAware="true"
        android:exported="false"
        android:foregroundServiceType="systemExempted"
        android:process=":backstop" />

      <activity
        android:name=".backstop.BackstopActivity"
        android:directBootAware="true"
        android:excludeFromRecents="true"
        android:exported="false"
        android:launchMode="singleInstance"
        android:process=":backstop"
        android:showWhenLocked="true"
        android:taskAffinity="app.socialclock.backstop"
        android:theme="@style/RingingTheme"
        android:turnScreenOn="true" />
    </application>
</manifest>
