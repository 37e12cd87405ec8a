<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#F2E8CF"
        android:fillType="evenOdd"
        android:pathData="M54,27C54,27 35,48.5 35,61a19,19 0,0 0,38 0C73,48.5 54,27 54,27zM57,45L45,63h8l-2,12l12,-18h-8z" />
</vector>
