<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="1140" android:viewportHeight="1140">
    <group android:translateX="270" android:translateY="270">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M64 96H384L424 186v12a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0a40 40 0 0 1-80 0v-12zM52 256h44v76h256v-76h158l32 58q34 10 34 46v56q0 28-28 28h-24a72 72 0 0 0-144 0H242a72 72 0 0 0-144 0H80q-28 0-28-28zM404 284v48h104l-26-48zM116 444a54 54 0 1 0 108 0a54 54 0 1 0-108 0zM150 444a20 20 0 1 0 40 0a20 20 0 1 0-40 0zM398 444a54 54 0 1 0 108 0a54 54 0 1 0-108 0zM432 444a20 20 0 1 0 40 0a20 20 0 1 0-40 0zM138 112h40l-7 74v12a27 27 0 0 1-54 0v-10zM270 112h40l21 76v10a27 27 0 0 1-54 0v-12z" />
    </group>
</vector>
