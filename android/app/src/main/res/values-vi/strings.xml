<resources>
    <string name="audio_api_playback_channel">Phát âm thanh</string>
    <string name="audio_api_play">Phát</string>
    <string name="audio_api_pause">Tạm dừng</string>
    <string name="audio_api_next">Bài đăng tiếp theo</string>
    <string name="audio_api_previous">Bài đăng trước</string>
</resources>
