<resources>
    <string name="app_name">Otolog</string>
    <string name="live_view_short_label">Live View</string>
    <string name="live_view_long_label">Open Live View</string>
    <string-array name="live_view_synonyms">
        <item>live view</item>
        <item>ear check</item>
        <item>otoscope</item>
    </string-array>
</resources>
