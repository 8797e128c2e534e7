<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application>
    <!-- An App Link needs a public HTTPS host, which only a release build has. -->
    <activity android:name=".MainActivity" android:exported="true">
      <intent-filter android:autoVerify="true">
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="https" android:host="${serverHost}" android:path="/auth/link" />
      </intent-filter>
    </activity>
  </application>
</manifest>
