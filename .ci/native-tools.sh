#!/bin/bash
# Puts kotlinc, java, ktlint, swift and swiftc on the PATH of a Debian 12 CI machine. Run as root.
set -euo pipefail

KOTLIN=/opt/fleet-ci/kotlin
SWIFT=/opt/fleet-ci/swift

add_command() {
  cat >"/usr/local/bin/$1"
  chmod +x "/usr/local/bin/$1"
}

# Debian's Kotlin is too old. conda-forge's brings its own Java.
if [ ! -x $KOTLIN/bin/ktlint ]; then
  micromamba create --yes --quiet --prefix $KOTLIN --channel conda-forge 'kotlin=2.3' 'ktlint=1.8'
fi

kotlin_tools=(kotlinc ktlint)
command -v java >/dev/null || kotlin_tools+=(java)
for tool in "${kotlin_tools[@]}"; do
  add_command "$tool" <<WRAPPER
#!/bin/sh
# For kotlinc, whose runs are too short to repay Java's slower compiler.
export JAVA_OPTS='-Xmx1g -XX:TieredStopAtLevel=1 -XX:+UseSerialGC'
CONDA_PREFIX=$KOTLIN JAVA_HOME=$KOTLIN/lib/jvm exec $KOTLIN/bin/$tool "\$@"
WRAPPER
done

# Debian has Swift 6 from release 13 on, so it lives in a chroot.
if [ ! -L $SWIFT/usr/bin/swiftc ]; then
  export DEBIAN_FRONTEND=noninteractive
  apt-get update -qq
  apt-get install -y -qq debootstrap debian-archive-keyring
  [ -x $SWIFT/usr/bin/apt-get ] || debootstrap --variant=minbase trixie $SWIFT http://deb.debian.org/debian
  unshare -m sh -ec "
    mount -t proc proc $SWIFT/proc
    chroot $SWIFT apt-get update -qq
    chroot $SWIFT apt-get install -y -qq swiftlang swiftlang-dev libc6-dev libstdc++-14-dev git"
fi

# The mounts are private to each call, so nothing stays mounted afterwards.
add_command in-swift-chroot <<WRAPPER
#!/bin/sh
tree=\$(git rev-parse --show-toplevel 2>/dev/null || pwd -P)
TREE=\$tree HERE=\$(pwd -P) exec unshare -m sh -ec '
  mount -t proc proc $SWIFT/proc
  mount --bind /tmp $SWIFT/tmp
  mount --bind /dev/shm $SWIFT/dev/shm
  mkdir -p "$SWIFT\$TREE"
  mount --bind "\$TREE" "$SWIFT\$TREE"
  exec chroot $SWIFT env --chdir="\$HERE" PATH=/usr/bin HOME=/root TMPDIR=/tmp "\$@"' sh "\$@"
WRAPPER

for tool in swift swiftc; do
  add_command $tool <<WRAPPER
#!/bin/sh
exec /usr/local/bin/in-swift-chroot $tool "\$@"
WRAPPER
done
