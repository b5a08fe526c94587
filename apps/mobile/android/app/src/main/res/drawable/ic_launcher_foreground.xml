<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of apps/mobile/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M33.65,67.72A24,24 0 1 1 74.35,67.72"
        android:strokeAlpha="0.35"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5.5" />
    <path
        android:pathData="M33.65,67.72A24,24 0 1 1 75.19,43.73"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5.5" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M51.4,44h5.2q1,0 1.3,1l9.4,30q0.6,2 -1.5,2h-23.6q-2.1,0 -1.5,-2l9.4,-30q0.3,-1 1.3,-1zM53.3,48h1.4l0.2,4.5h-1.8zM52.95,56h2.1l0.25,6h-2.6zM52.55,66h2.9l0.35,8h-3.6z" />
</vector>
