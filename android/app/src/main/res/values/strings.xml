<resources>
    <string name="app_name">Chalkbeam</string>

    <!-- These override the notification of react-native-webrtc's foreground service. -->
    <string name="media_projection_notification_title">Screen capture is on</string>
    <string name="media_projection_notification_text">It ends when you stop the broadcast.</string>
    <string name="ongoing_notification_channel_name">Screen capture</string>
</resources>
