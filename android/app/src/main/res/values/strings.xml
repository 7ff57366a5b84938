<resources>
    <string name="app_name" translatable="false">Earshot</string>

    <!-- These override the playback notification's strings in react-native-audio-api. -->
    <string name="audio_api_playback_channel">Playback</string>
    <string name="audio_api_play">Play</string>
    <string name="audio_api_pause">Pause</string>
    <string name="audio_api_next">Next post</string>
    <string name="audio_api_previous">Previous post</string>
</resources>
