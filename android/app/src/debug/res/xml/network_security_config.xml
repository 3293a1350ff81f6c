<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <!-- Metro and the local content server. 10.0.2.2 is an emulator's name for its host's loopback. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
        <domain includeSubdomains="false">127.0.0.1</domain>
        <domain includeSubdomains="false">10.0.2.2</domain>
    </domain-config>
</network-security-config>
