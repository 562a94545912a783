<?xml version="1.0" encoding="utf-8"?>
<!-- "pipe-valve" from Material Design Icons by Pictogrammers, Apache License 2.0. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The glyph stays inside the 66 dp circle that every launcher mask shows. -->
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="30"
        android:translateY="29">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M22 13V21H20V19H16.58C15.81 20.76 14.05 22 12 22S8.19 20.76 7.42 19H4V21H2V13H4V15H7.43C7.93 13.85 8.85 12.93 10 12.42V11H8V9H16V11H14V12.42C15.15 12.93 16.07 13.85 16.57 15H20V13H22M17 2H7C6.45 2 6 2.45 6 3S6.45 4 7 4H10V5H11V8H13V5H14V4H17C17.55 4 18 3.55 18 3S17.55 2 17 2Z" />
    </group>
</vector>
