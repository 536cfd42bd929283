<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M12,2 a7,7 0 0 0 -7,7 v5 l-2,4 h18 l-2,-4 v-5 a7,7 0 0 0 -7,-7 z M9,20 a3,3 0 0 0 6,0 z" />
</vector>
