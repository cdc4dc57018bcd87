from ipaddress import ip_address

import ifaddr

VIRTUAL_ADAPTER_PREFIXES = ("docker", "br-", "bridge", "veth", "virbr", "vmnet", "utun", "tun")


def find_lan_address() -> str | None:
    """Return the private IPv4 address at which a phone on the same network reaches this host."""
    addresses = (
        ip_address(str(address.ip))
        for adapter in ifaddr.get_adapters()
        if not adapter.nice_name.lower().startswith(VIRTUAL_ADAPTER_PREFIXES)
        for address in adapter.ips
        if address.is_IPv4
    )
    for address in addresses:
        if address.is_private and not address.is_loopback and not address.is_link_local:
            return str(address)
    return None
