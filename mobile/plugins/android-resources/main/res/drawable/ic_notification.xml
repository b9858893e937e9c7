<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="768"
  android:viewportHeight="768">
  <group android:translateX="-128" android:translateY="-105">
    <path
      android:pathData="M798 704H738C514 704 554 384 344 384H218M314 274L204 384L314 494M226 704H286C510 704 470 384 680 384H806M710 274L820 384L710 494"
      android:strokeColor="#FFFFFF"
      android:strokeWidth="80"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
  </group>
</vector>
