# Builds both apps with the SDKs that GitHub's runners come with. See docs/phone-builds.md.
name: Phone builds

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

env:
  FLEET_API_URL: ${{ vars.FLEET_API_URL || 'https://fleet.example' }}
  FLEET_SENTRY_DSN: ${{ vars.FLEET_SENTRY_DSN }}
  FLEET_BUILD_NUMBER: ${{ github.run_number }}

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v6
      - uses: actions/setup-node@v6
        with:
          node-version-file: .nvmrc
          cache: npm
      - run: npm ci
      # A pull request's code has not been reviewed, so it gets no key.
      - name: Unpack the signing key, if there is one
        if: github.event_name != 'pull_request'
        env:
          KEYSTORE_BASE64: ${{ secrets.FLEET_ANDROID_KEYSTORE_BASE64 }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            base64 --decode <<<"$KEYSTORE_BASE64" >"$RUNNER_TEMP/release.keystore"
            echo "FLEET_ANDROID_KEYSTORE=$RUNNER_TEMP/release.keystore" >>"$GITHUB_ENV"
          fi
      # Each further architecture would compile all the C++ again.
      - name: Build a release for 64-bit Arm
        working-directory: apps/mobile/android
        env:
          FLEET_ANDROID_KEYSTORE_PASSWORD: ${{ secrets.FLEET_ANDROID_KEYSTORE_PASSWORD }}
          FLEET_ANDROID_KEY_ALIAS: ${{ secrets.FLEET_ANDROID_KEY_ALIAS }}
          FLEET_ANDROID_KEY_PASSWORD: ${{ secrets.FLEET_ANDROID_KEY_PASSWORD }}
        run: JAVA_HOME="$JAVA_HOME_17_X64" ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
      - uses: actions/upload-artifact@v6
        with:
          name: fleet-driving-apk
          path: apps/mobile/android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error

  ios:
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v6
      - uses: actions/setup-node@v6
        with:
          node-version-file: .nvmrc
          cache: npm
      - run: npm ci
      - name: Install the pods
        working-directory: apps/mobile/ios
        run: bundle install && bundle exec pod install
      - name: Build an unsigned release
        working-directory: apps/mobile/ios
        run: >-
          xcodebuild build -quiet -workspace FleetDrivingAnalysis.xcworkspace
          -scheme FleetDrivingAnalysis -configuration Release
          -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO
