<resources>
    <string name="audio_api_playback_channel">再生コントロール</string>
    <string name="audio_api_play">再生</string>
    <string name="audio_api_pause">一時停止</string>
    <string name="audio_api_next">次の投稿</string>
    <string name="audio_api_previous">前の投稿</string>
</resources>
