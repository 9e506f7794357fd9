<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="otolog://live" />
    </intent>
  </capability>

  <shortcut
    android:enabled="true"
    android:icon="@mipmap/ic_launcher"
    android:shortcutId="live"
    android:shortcutLongLabel="@string/live_view_long_label"
    android:shortcutShortLabel="@string/live_view_short_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="otolog://live"
      android:targetClass="app.otolog.MainActivity"
      android:targetPackage="app.otolog" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/live_view_synonyms" />
    </capability-binding>
  </shortcut>
</shortcuts>
