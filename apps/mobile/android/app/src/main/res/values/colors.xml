<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- react-native-notifications looks this one up by its name. -->
    <color name="colorAccent">#0B5FCC</color>

    <!-- accent and ground in src/ui/theme.ts -->
    <color name="control_accent">@color/colorAccent</color>
    <color name="window_background">#F2F4F7</color>
</resources>
