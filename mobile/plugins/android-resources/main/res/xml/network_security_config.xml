<?xml version="1.0" encoding="utf-8"?>
<!-- The archive reader's web view loads from the app's own loopback HTTP server. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">127.0.0.1</domain>
  </domain-config>
</network-security-config>
