<!-- Only the alpha counts, so the lens is a ring. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="150" android:viewportHeight="150">
  <group android:translateX="25" android:translateY="25">
    <path android:pathData="M29,43 a22,22 0 1,1 41,11 c-3.5,6 -9,8.5 -11,16 c-2,8 -8,11 -14,10 c-4.5,-0.8 -7.5,-3.5 -9,-7"
      android:strokeColor="#26201A" android:strokeLineCap="round" android:strokeWidth="7" />
    <path android:fillColor="#26201A" android:fillType="evenOdd"
      android:pathData="M41.5,43 a9.5,9.5 0 1,0 19,0 a9.5,9.5 0 1,0 -19,0 z M46.8,43 a4.2,4.2 0 1,0 8.4,0 a4.2,4.2 0 1,0 -8.4,0 z" />
  </group>
</vector>
