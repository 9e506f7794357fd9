<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="270" android:endColor="#F07A30" android:startColor="#FFA463" />
</shape>
