<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="control_accent">#74AEFF</color>
    <color name="window_background">#0C0F14</color>
</resources>
