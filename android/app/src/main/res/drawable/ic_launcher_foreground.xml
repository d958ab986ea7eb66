<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="1080" android:viewportHeight="1080">
    <group android:translateX="240" android:translateY="240">
        <path android:fillColor="#FBF6EC" android:pathData="M52 200H452q30 0 44 26l46 88q34 10 34 46v56q0 28-28 28H80q-28 0-28-28z" />
        <path android:fillColor="#F4B740" android:pathData="M88 319h272a12 12 0 0 1 0 24H88a12 12 0 0 1 0-24z" />
        <path android:fillColor="#14553F" android:pathData="M424 250h36q8 0 12 8l27 54q6 14-9 14h-66q-12 0-12-12v-52q0-12 12-12z" />
        <path android:fillColor="#F4B740" android:pathData="M576 356v36h-16a18 18 0 0 1 0-36z" />
        <path android:fillColor="#14553F" android:strokeColor="#14553F" android:strokeWidth="22" android:strokeLineJoin="round" android:pathData="M64 96H384L424 186v12a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0v-12z" />
        <path android:fillColor="#0B3527" android:pathData="M92 190h264v130H92z" />
        <path android:fillColor="#FBF6EC" android:pathData="M182 278h84q-2 26-24 35v7h-36v-7q-22-9-24-35z" />
        <path android:fillColor="#FBF6EC" android:pathData="M64 96H384L424 186v12a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0v-12z" />
        <path android:fillColor="#F4B740" android:pathData="M64 96h64L104 186v12a40 40 0 0 1-80 0v-12z" />
        <path android:fillColor="#F4B740" android:pathData="M192 96h64L264 186v12a40 40 0 0 1-80 0v-12z" />
        <path android:fillColor="#F4B740" android:pathData="M320 96h64L424 186v12a40 40 0 0 1-80 0v-12z" />
        <path android:fillColor="#C96F00" android:fillAlpha="0.16" android:pathData="M24 186h400v12a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0z" />
        <path android:fillColor="#14553F" android:pathData="M100 444a70 70 0 1 0 140 0a70 70 0 1 0 -140 0z" />
        <path android:fillColor="#F4B740" android:pathData="M114 444a56 56 0 1 0 112 0a56 56 0 1 0 -112 0z" />
        <path android:fillColor="#14553F" android:pathData="M148 444a22 22 0 1 0 44 0a22 22 0 1 0 -44 0z" />
        <path android:fillColor="#14553F" android:pathData="M382 444a70 70 0 1 0 140 0a70 70 0 1 0 -140 0z" />
        <path android:fillColor="#F4B740" android:pathData="M396 444a56 56 0 1 0 112 0a56 56 0 1 0 -112 0z" />
        <path android:fillColor="#14553F" android:pathData="M430 444a22 22 0 1 0 44 0a22 22 0 1 0 -44 0z" />
    </group>
</vector>
