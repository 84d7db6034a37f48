<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="@color/sunrise"
            android:fillType="evenOdd"
            android:pathData="M40.63,66.5 A17,17 0 1 1 67.37,66.5 Z M52.3,45.5 A1.7,1.7 0 0 1 55.7,45.5 V54.3 H62 A1.7,1.7 0 0 1 62,57.7 H54 A1.7,1.7 0 0 1 52.3,56 Z" />
        <path
            android:strokeColor="@color/sunrise"
            android:strokeLineCap="round"
            android:strokeWidth="3.4"
            android:pathData="M31.50,56.00 L27.00,56.00 M34.51,44.75 L30.62,42.50 M42.75,36.51 L40.50,32.62 M54.00,33.50 L54.00,29.00 M65.25,36.51 L67.50,32.62 M73.49,44.75 L77.38,42.50 M76.50,56.00 L81.00,56.00 M33,71.5 H75 M44,78 H64" />
    </group>
</vector>
