# shellcheck shell=bash
# Each set_up function installs or starts one prerequisite, only if the machine lacks it.

# Tools in this directory are on PATH for the run only.
TOOLS_DIRECTORY="${XDG_CACHE_HOME:-$HOME/.cache}/cumulo-ci"
DATABASE_ROLE=cumulo_ci

has_command() {
  command -v "$1" >/dev/null
}

install_debian_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@"
}

run_sql() {
  (cd / && runuser -u postgres -- psql -qAt -v ON_ERROR_STOP=1 <<<"$1")
}

set_up_node() {
  if has_command node && dpkg --compare-versions "$(node -p process.versions.node)" ge 22.13; then
    return
  fi
  if [[ ! -x "$TOOLS_DIRECTORY/node/bin/node" ]]; then
    # Debian 12 packages only Node 18.
    if ! has_command micromamba; then
      echo 'Node 22.13 or later is required: install it, or install micromamba to fetch it.' >&2
      return 1
    fi
    micromamba create --yes --quiet --prefix "$TOOLS_DIRECTORY/node" --channel conda-forge \
      'nodejs>=22.13,<23'
  fi
  export PATH="$TOOLS_DIRECTORY/node/bin:$PATH"
}

set_up_chromium() {
  has_command "${CHROMIUM_PATH:-chromium}" || install_debian_packages chromium
}

# Sets DATABASE_SERVER_URL and exports DATABASE_URL.
set_up_postgresql() {
  has_command pg_ctlcluster || install_debian_packages postgresql
  if ! pg_isready --quiet --host localhost; then
    local version cluster
    read -r version cluster _ < <(pg_lsclusters --no-header)
    pg_ctlcluster --skip-systemctl-redirect "$version" "$cluster" start
  fi

  if [[ -z "$(run_sql "SELECT 1 FROM pg_roles WHERE rolname = '$DATABASE_ROLE'")" ]]; then
    run_sql "CREATE ROLE $DATABASE_ROLE LOGIN CREATEDB"
    run_sql "CREATE DATABASE cumulo_ci OWNER $DATABASE_ROLE"
  fi
  # Debian's default configuration requires a password over TCP.
  local password
  password="$(python3 -c 'import secrets; print(secrets.token_hex())')"
  run_sql "ALTER ROLE $DATABASE_ROLE PASSWORD '$password'"

  DATABASE_SERVER_URL="postgresql://$DATABASE_ROLE:$password@localhost"
  export DATABASE_URL="$DATABASE_SERVER_URL/cumulo_ci"
}

set_up_poetry() {
  # Poetry reads the server's [dependency-groups] table since version 2.2.
  if has_command poetry && dpkg --compare-versions "$(poetry --version | tr -dc '0-9.')" ge 2.2; then
    return
  fi
  has_command pipx || install_debian_packages pipx
  PIPX_HOME="$TOOLS_DIRECTORY/pipx" PIPX_BIN_DIR="$TOOLS_DIRECTORY/bin" pipx install 'poetry>=2.5,<3'
  export PATH="$TOOLS_DIRECTORY/bin:$PATH"
}
