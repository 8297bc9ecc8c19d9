function policyOptions(address) {
    jest.replaceProperty(process, 'env', {
        ...process.env,
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
        PRIVACY_POLICY_URL: address,
    });
    jest.resetModules();
    const { plugins } = jest.requireActual('../../../app.config');
    return plugins.find(([name]) => name === './plugins/withPrivacyPolicy')?.[1];
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, ''])('the release loads without the policy plugin given %j', (address) => {
    expect(policyOptions(address)).toBeUndefined();
});

test.each([
    ['https://example.com', 'https://example.com/'],
    ['https://example.com:8443/legal?page=privacy#health', 'https://example.com:8443/legal?page=privacy#health'],
    ['HTTPS://Example.com/Privacy', 'https://example.com/Privacy'],
    ['https://example.com/"données"', 'https://example.com/%22donn%C3%A9es%22'],
])('the release takes %s as %s', (address, url) => {
    expect(policyOptions(address)).toEqual({ url });
});

test.each([
    'http://example.com/privacy',
    'example.com/privacy',
    'https://',
    'https:example.com',
    'https:///privacy',
    'https://example.com:port/privacy',
    'https://example.com/privacy policy',
    'https://example.com/privacy\n',
    'https://example.com/?page=legal\\notice',
    'https://user:secret@example.com/privacy',
])('the release refuses %j', (address) => {
    expect(() => policyOptions(address)).toThrow('Set PRIVACY_POLICY_URL');
});
