/** The notice that the GNU LGPL and the unRAR license require the app to show. It is not translated. */
export const SEVEN_ZIP_LICENSE = {
  name: '7-Zip 24.09',
  license: 'GNU LGPL 2.1 or later, with the unRAR restriction',
  text: [
    '7-Zip Copyright (C) 1999-2024 Igor Pavlov.',
    'Crosslane includes 7-Zip unmodified, as the separate file 7zz.wasm from 7z-wasm 1.2.0. Its source code is at https://www.7-zip.org and https://github.com/use-strict/7z-wasm.',
    'This library is free software; you can redistribute it and/or modify it under the terms of the GNU Lesser General Public License as published by the Free Software Foundation; either version 2.1 of the License, or (at your option) any later version.',
    'This library is distributed in the hope that it will be useful, but WITHOUT ANY WARRANTY; without even the implied warranty of MERCHANTABILITY or FITNESS FOR A PARTICULAR PURPOSE. See the GNU Lesser General Public License for more details: https://www.gnu.org/licenses/old-licenses/lgpl-2.1.html.',
    'The decompression engine for RAR archives was developed using source code of unRAR program. All copyrights to original unRAR code are owned by Alexander Roshal. The code may not be used to develop a RAR (WinRAR) compatible archiver.',
  ].join('\n\n'),
} as const;
