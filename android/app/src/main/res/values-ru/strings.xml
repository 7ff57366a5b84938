<resources>
    <string name="audio_api_playback_channel">Воспроизведение</string>
    <string name="audio_api_play">Слушать</string>
    <string name="audio_api_pause">Пауза</string>
    <string name="audio_api_next">Следующий пост</string>
    <string name="audio_api_previous">Предыдущий пост</string>
</resources>
