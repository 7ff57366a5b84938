<resources>
    <string name="audio_api_playback_channel">播放控制</string>
    <string name="audio_api_play">播放</string>
    <string name="audio_api_pause">暂停</string>
    <string name="audio_api_next">下一条帖子</string>
    <string name="audio_api_previous">上一条帖子</string>
</resources>
