// SVG fragments in a 96 x 96 view box. They refer to the gradients that `createDeviceSvg` defines.

export const IPHONE_SHAPE = `
<rect x="25.2" y="22" width="2" height="5" rx="0.7" fill="#7A7E89"/>
<rect x="25.2" y="30" width="2" height="8" rx="0.7" fill="#7A7E89"/>
<rect x="68.8" y="29" width="2" height="12" rx="0.7" fill="#7A7E89"/>
<rect x="26" y="3" width="44" height="90" rx="10.5" fill="url(#frame)"/>
<rect x="27" y="4" width="42" height="88" rx="9.5" fill="#0C0D11"/>
<rect x="28.7" y="5.7" width="38.6" height="84.6" rx="7.9" fill="url(#wallpaper)"/>
<path d="M28.7 70C48 70 48 42.92 67.3 42.92V82.4a7.9 7.9 0 0 1 -7.9 7.9H36.6a7.9 7.9 0 0 1 -7.9 -7.9Z" fill="#FFFFFF" fill-opacity="0.18"/>
<path d="M28.7 51.38C48 51.38 48 73.38 67.3 73.38V82.4a7.9 7.9 0 0 1 -7.9 7.9H36.6a7.9 7.9 0 0 1 -7.9 -7.9Z" fill="#FFFFFF" fill-opacity="0.12"/>
<rect x="42" y="8.2" width="12" height="3.6" rx="1.8" fill="#0C0D11"/>
<rect x="41" y="86.8" width="14" height="1.1" rx="0.55" fill="#FFFFFF" fill-opacity="0.85"/>
`;

export const ANDROID_PHONE_SHAPE = `
<rect x="68.3" y="24" width="2" height="7" rx="0.7" fill="#7A7E89"/>
<rect x="68.3" y="35" width="2" height="13" rx="0.7" fill="#7A7E89"/>
<rect x="26.5" y="3" width="43" height="90" rx="7.5" fill="url(#frame)"/>
<rect x="27.5" y="4" width="41" height="88" rx="6.5" fill="#0C0D11"/>
<rect x="29.2" y="5.7" width="37.6" height="84.6" rx="4.9" fill="url(#wallpaper)"/>
<path d="M29.2 70C48 70 48 42.92 66.8 42.92V85.4a4.9 4.9 0 0 1 -4.9 4.9H34.1a4.9 4.9 0 0 1 -4.9 -4.9Z" fill="#FFFFFF" fill-opacity="0.18"/>
<path d="M29.2 51.38C48 51.38 48 73.38 66.8 73.38V85.4a4.9 4.9 0 0 1 -4.9 4.9H34.1a4.9 4.9 0 0 1 -4.9 -4.9Z" fill="#FFFFFF" fill-opacity="0.12"/>
<circle cx="48" cy="9.8" r="1.7" fill="#0C0D11"/>
<rect x="43" y="87" width="10" height="1" rx="0.5" fill="#FFFFFF" fill-opacity="0.85"/>
`;

export const TABLET_SHAPE = `
<rect x="14" y="15.2" width="8" height="2" rx="0.7" fill="#7A7E89"/>
<rect x="4" y="16" width="88" height="64" rx="7.5" fill="url(#frame)"/>
<rect x="5" y="17" width="86" height="62" rx="6.5" fill="#0C0D11"/>
<rect x="8" y="20" width="80" height="56" rx="3.8" fill="url(#wallpaper)"/>
<path d="M8 67.04C48 67.04 48 39.04 88 39.04V72.2a3.8 3.8 0 0 1 -3.8 3.8H11.8a3.8 3.8 0 0 1 -3.8 -3.8Z" fill="#FFFFFF" fill-opacity="0.18"/>
<path d="M8 44.64C48 44.64 48 69.28 88 69.28V72.2a3.8 3.8 0 0 1 -3.8 3.8H11.8a3.8 3.8 0 0 1 -3.8 -3.8Z" fill="#FFFFFF" fill-opacity="0.12"/>
<circle cx="48" cy="18.5" r="0.7" fill="#454B5E"/>
<rect x="38" y="73" width="20" height="1.1" rx="0.55" fill="#FFFFFF" fill-opacity="0.85"/>
`;

export const LAPTOP_SHAPE = `
<path d="M9 23.5a4.5 4.5 0 0 1 4.5-4.5h69a4.5 4.5 0 0 1 4.5 4.5V73H9Z" fill="url(#frame)"/>
<path d="M9.9 23.6a3.7 3.7 0 0 1 3.7-3.7h68.8a3.7 3.7 0 0 1 3.7 3.7V73H9.9Z" fill="#0C0D11"/>
<rect x="12" y="22.6" width="72" height="46.6" rx="1.6" fill="url(#wallpaper)"/>
<path d="M12 61.74C48 61.74 48 38.44 84 38.44V67.6a1.6 1.6 0 0 1 -1.6 1.6H13.6a1.6 1.6 0 0 1 -1.6 -1.6Z" fill="#FFFFFF" fill-opacity="0.18"/>
<path d="M12 43.1C48 43.1 48 63.61 84 63.61V67.6a1.6 1.6 0 0 1 -1.6 1.6H13.6a1.6 1.6 0 0 1 -1.6 -1.6Z" fill="#FFFFFF" fill-opacity="0.12"/>
<circle cx="48" cy="21.3" r="0.6" fill="#454B5E"/>
<path d="M0.5 72.4h95V74a3.4 3.4 0 0 1-3.4 3.4H3.9A3.4 3.4 0 0 1 0.5 74Z" fill="url(#metal)"/>
<path d="M40 72.4h16a1.8 1.8 0 0 1-1.8 1.8H41.8a1.8 1.8 0 0 1-1.8-1.8Z" fill="#8E929D"/>
`;

export const DESKTOP_SHAPE = `
<rect x="42" y="66" width="12" height="16" rx="0" fill="url(#stand)"/>
<rect x="30" y="81" width="36" height="3.6" rx="1.8" fill="url(#metal)"/>
<rect x="3" y="12" width="90" height="56" rx="4.2" fill="url(#frame)"/>
<rect x="3.9" y="12.9" width="88.2" height="54.2" rx="3.4" fill="#0C0D11"/>
<rect x="6" y="15" width="84" height="49" rx="1.5" fill="url(#wallpaper)"/>
<path d="M6 56.16C48 56.16 48 31.66 90 31.66V62.5a1.5 1.5 0 0 1 -1.5 1.5H7.5a1.5 1.5 0 0 1 -1.5 -1.5Z" fill="#FFFFFF" fill-opacity="0.18"/>
<path d="M6 36.56C48 36.56 48 58.12 90 58.12V62.5a1.5 1.5 0 0 1 -1.5 1.5H7.5a1.5 1.5 0 0 1 -1.5 -1.5Z" fill="#FFFFFF" fill-opacity="0.12"/>
`;
