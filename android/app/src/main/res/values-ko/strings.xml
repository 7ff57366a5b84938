<resources>
    <string name="audio_api_playback_channel">재생 제어</string>
    <string name="audio_api_play">재생</string>
    <string name="audio_api_pause">일시정지</string>
    <string name="audio_api_next">다음 게시물</string>
    <string name="audio_api_previous">이전 게시물</string>
</resources>
