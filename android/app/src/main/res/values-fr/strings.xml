<resources>
    <string name="audio_api_playback_channel">Lecture</string>
    <string name="audio_api_play">Écouter</string>
    <string name="audio_api_pause">Pause</string>
    <string name="audio_api_next">Publication suivante</string>
    <string name="audio_api_previous">Publication précédente</string>
</resources>
